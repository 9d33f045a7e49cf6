<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#4F7EE8" android:endColor="#2449A8" />
</shape>
